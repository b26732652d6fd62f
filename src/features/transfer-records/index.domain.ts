export { MAX_IMPORT_MEGABYTES } from './model/export-file';
export { createRecordTransfer } from './model/record-transfer';
