export const publishingTexts = {};
