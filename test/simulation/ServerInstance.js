import { buildServer } from '../../server/app.js';
import { createDatabase } from '../../server/database/createDatabase.js';
import { createMailer } from '../../server/mail/createMailer.js';
import { createMediaStore } from '../../server/photos/mediaStore.js';

/** One real server with a connection pool of its own, whose next commit can be held or failed. */
export class ServerInstance {
  #dependencies;
  #beforeNextCommit = null;

  constructor({ config, clock }) {
    const db = createDatabase(config);
    const beginTransaction = db.transaction.bind(db);
    db.transaction = () => ({
      execute: (operation) =>
        beginTransaction().execute(async (trx) => {
          const result = await operation(trx);
          const beforeCommit = this.#beforeNextCommit;
          this.#beforeNextCommit = null;
          await beforeCommit?.();
          return result;
        }),
    });
    // A push writes in one statement that commits itself, and only a transaction can be held.
    const executeQuery = db.executeQuery.bind(db);
    db.executeQuery = (query) =>
      this.#beforeNextCommit && query.sql.includes('INSERT INTO records')
        ? db.transaction().execute((trx) => trx.executeQuery(query))
        : executeQuery(query);
    const media = createMediaStore({ directory: config.mediaDirectory });
    this.#dependencies = { config, db, clock, media, mailer: createMailer(config) };
  }

  /** The next transaction awaits `callback` before it commits, and rolls back if that rejects. */
  interceptNextCommit(callback) {
    this.#beforeNextCommit = callback;
  }

  async restart() {
    await this.app?.close();
    this.app = await buildServer(this.#dependencies);
    await this.app.ready();
  }

  async close() {
    await this.app.close();
    await this.#dependencies.db.destroy();
  }
}
