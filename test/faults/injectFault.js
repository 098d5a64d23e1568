/** Which argument of each writing operation names its target. */
const TARGET_ARGUMENT = { write: 0, append: 0, copy: 1, move: 1, zip: 1 };
const READING_SQL = /^\s*(select|rollback|pragma (?!user_version =))/;

const never = () => new Promise(() => {});

/**
 * Puts a fault between the app and the phone's database and files. After `arm()`, operation number
 * `failAt` meets it.
 *
 * - `full disk`: that operation fails, and so does every later one that writes.
 * - `killed app`: neither it nor any later one returns, so no clean-up code runs.
 *
 * Either way, a file that was being written is left half done.
 */
export function injectFault(phone, kind, failAt) {
  const real = phone.services;
  const openConnections = new Set();
  let count, reportKill;

  const fault = {
    /** The operation that met the fault, if one has. */
    struck: undefined,
    killed: new Promise(resolve => (reportKill = resolve)),
    arm: () => void (count = 0),
    /** Ends the process, which rolls an open transaction back, and mends the phone. */
    async endApp() {
      for (const connection of openConnections) await connection.close();
      phone.services = real;
    },
  };
  const isDead = () => kind === 'killed app' && fault.struck;

  async function attempt({ name, writes, target }, operation) {
    if (isDead()) return never();
    const strikesNow = count !== undefined && count++ === failAt;
    if (!strikesNow && !(fault.struck && writes)) return operation();

    fault.struck ??= name;
    if (target) await real.files.write(target, 'half');
    if (!isDead()) throw new Error('ENOSPC: database or disk is full');
    reportKill('killed');
    return never();
  }

  const wrap = (port, around) =>
    Object.fromEntries(
      Object.entries(port).map(([method, call]) => [
        method,
        (...args) => around(() => call(...args), method, args),
      ]),
    );
  const faulty = port =>
    wrap(port, (operation, method, args) => {
      const target = args[TARGET_ARGUMENT[method]];
      const writes = Boolean(target) || method === 'unzip';
      return attempt({ name: `${method} ${args[0]}`, writes, target }, operation);
    });

  async function open(name) {
    const connection = await real.databases.open(name);
    openConnections.add(connection);
    return {
      run: (sql, params) =>
        attempt({ name: sql, writes: !READING_SQL.test(sql) }, () => connection.run(sql, params)),
      close: () => attempt({ name: `close ${name}` }, () => connection.close()),
    };
  }

  phone.services = {
    ...real,
    files: faulty(real.files),
    archive: faulty(real.archive),
    databases: faulty({ ...real.databases, open }),
    notifications: wrap(real.notifications, operation => (isDead() ? never() : operation())),
  };
  return fault;
}

export const FAULT_KINDS = ['full disk', 'killed app'];
