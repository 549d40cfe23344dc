export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  /** `to` is in E.164 form. */
  send(sms: { to: string; text: string }): Promise<void>;
}
