export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const types = { allFiles: '*/*', images: 'image/*', pdf: 'application/pdf' };
export const keepLocalCopy = jest.fn();
export const pick = jest.fn();
export const saveDocuments = jest.fn();
