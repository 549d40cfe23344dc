export const meetingsTexts = {};
