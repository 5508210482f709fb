import { weakMapMemoize } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  schemaByRecordType,
  type AppRecord,
  type RecordType,
  type StoredRecord,
} from './recordTypes';

const schemas = new Map<string, v.GenericSchema>(Object.entries(schemaByRecordType));

const isValidData = weakMapMemoize((data: object, type: string) => {
  const schema = schemas.get(type);
  return schema !== undefined && v.is(schema, data);
});

/** False for a tombstone, an unknown type, and data that fails the schema of its type. */
export function isAppRecord(record: StoredRecord | undefined): record is AppRecord<RecordType> {
  const data = record?.data;
  return !!data && isValidData(data, record.type);
}
