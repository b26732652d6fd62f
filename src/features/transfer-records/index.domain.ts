export { MAX_IMPORT_MEGABYTES } from './model/export-file';
export {
  createRecordTransfer,
  type ImportResult,
} from './model/record-transfer';
