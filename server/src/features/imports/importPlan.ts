import { isDeepStrictEqual } from "node:util";
import type { importRoutes } from "@crewpost/core/imports/routes";
import type { ImportError, ImportRow } from "@crewpost/core/imports/schemas";
import type { HandlerContext } from "../../shared/http/bindRoute";
import type { SheetRecord } from "../../shared/spreadsheets/parseSpreadsheet";

export type ImportContext = HandlerContext<typeof importRoutes.jobs>;

interface ImportPlan {
  rows: ImportRow[];
  errors: ImportError[];
  newCustomerNames?: string[];
  /** Called only if the file has no error. */
  applyChanges(): Promise<void>;
}

/** Compares a file's records with the stored ones, and writes nothing. */
export type ImportPlanner<Values> = (
  context: ImportContext,
  records: SheetRecord<Values>[]
) => Promise<ImportPlan>;

export type ErrorReporter = (error: Omit<ImportError, "rowNumber">) => void;

export function createErrorReporter(errors: ImportError[], rowNumber: number): ErrorReporter {
  return (error) => errors.push({ ...error, rowNumber });
}

/** What one row makes of a stored record. `previous` is undefined for a new one. */
export interface PlannedChange<Entity> extends SheetRecord<ImportRow["parsedValues"]> {
  previous: Entity | undefined;
  next: Entity;
}

/** Maps the fields that an import can change to the columns that set them. */
type ColumnsByField<Entity> = { [Field in keyof Entity]?: string };

/** Returns the preview of `changes`, and the records to insert and to update. A row that changes nothing is in neither. */
export function summarizeChanges<Entity>(
  changes: readonly PlannedChange<Entity>[],
  columnsByField: NoInfer<ColumnsByField<Entity>>,
  isInactive: (entity: Entity) => boolean = () => false
): { rows: ImportRow[]; inserts: Entity[]; updates: Entity[] } {
  const fields = Object.entries(columnsByField) as [keyof Entity, string][];
  const inserts: Entity[] = [];
  const updates: Entity[] = [];
  const rows = changes.map(({ rowNumber, values, previous, next }): ImportRow => {
    const changedColumns = fields
      .filter(([field]) => previous && !isDeepStrictEqual(previous[field], next[field]))
      .map(([, column]) => column);
    if (!previous) inserts.push(next);
    if (changedColumns.length > 0) updates.push(next);
    const importAction = previous ? "update" : "create";
    return { rowNumber, importAction, parsedValues: values, changedColumns, isInactive: isInactive(next) };
  });
  return { rows, inserts, updates };
}

/** Reports each row whose key an earlier row has too. `getValue` gives the text that the error quotes. */
export function findRepeatedKeys<Row extends { rowNumber: number }>(
  rows: readonly Row[],
  column: string,
  getKey: (row: Row) => string,
  getValue = getKey
): ImportError[] {
  const rowNumbersByKey = new Map<string, number>();
  return rows.flatMap((row): ImportError[] => {
    const key = getKey(row);
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber !== undefined) {
      const detail = String(firstRowNumber);
      return [{ rowNumber: row.rowNumber, column, code: "repeated_key", value: getValue(row), detail }];
    }
    rowNumbersByKey.set(key, row.rowNumber);
    return [];
  });
}
