export * from './draft';
export * from './formValues';
