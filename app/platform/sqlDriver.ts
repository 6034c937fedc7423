import { open } from '@op-engineering/op-sqlite';

import type { SqlValue } from '@forepeak/domain/catalogue/sqlConnection';

import { catchAndLog } from '@app/log/errorLog';
import type { SqlDriver } from '@app/services/types';

import { splitPath } from './paths';

export const sqlDriver: SqlDriver = {
  async openReadOnly(filePath) {
    const { directoryPath, fileName } = splitPath(filePath);
    const database = open({ location: directoryPath, name: fileName, readOnly: true });
    // Queries run in order on one thread, so the last one settles last.
    let lastQuery: Promise<unknown> = Promise.resolve();

    return {
      async queryRows<Row>(sql: string, parameters?: SqlValue[]) {
        const query = database.execute(sql, parameters);
        lastQuery = query;
        return (await query).rows as Row[];
      },
      async close() {
        // Closing interrupts a running query.
        await catchAndLog('finishLastQuery', lastQuery);
        database.close();
      },
    };
  },
};
