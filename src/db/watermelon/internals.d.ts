// Parts of WatermelonDB's SQLite adapter that ours reuses, and that ship without types.

declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery' {
  import type { SerializedQuery } from '@nozbe/watermelondb/Query';

  export default function encodeQuery(
    query: SerializedQuery,
    countMode?: boolean,
  ): [sql: string, params: (string | number | null)[]];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeBatch' {
  import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
  import type { AppSchema } from '@nozbe/watermelondb/Schema';

  export default function encodeBatch(
    operations: BatchOperation[],
    schema: AppSchema,
  ): [cacheHint: number, collection: string | null, sql: string, paramSets: unknown[][]][];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeValue' {
  export default function encodeValue(value: unknown): string;
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeSchema' {
  import type { MigrationStep } from '@nozbe/watermelondb/Schema/migrations';

  export function encodeMigrationSteps(steps: MigrationStep[]): string;
}
