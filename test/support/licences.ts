export const LICENCE_NO = 'GL-77120';

export const setLicenceExpiry = (member, expiresOn) =>
  member.server.querySql(
    'insert into staff_details (company_id, member_id, licence_no, licence_expires_on) values ($1, $2, $3, $4)',
    [member.companyId, member.id, LICENCE_NO, expiresOn],
  );
