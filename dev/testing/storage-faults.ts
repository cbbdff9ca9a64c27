import type { Installation } from './installation';

/** Arms a fault at the `position`-th opportunity, from 1, and returns the function that clears it. */
type InjectFault = (installation: Installation, position: number) => () => void;

const ROW_EVENTS = ['insert', 'update', 'delete'];

export const failFileWrite: InjectFault = ({ files }, position) => {
  files.failWrite(position);
  return () => files.failWrite(Infinity);
};

/**
 * Makes SQLite itself raise SQLITE_FULL at the `position`-th changed row. Most changes fit in
 * existing pages, so a trigger makes each of them need a new one.
 */
export const failRowWrite: InjectFault = ({ services: { sqliteClient } }, position) => {
  const tables = sqliteClient.getAllSync("select name from sqlite_master where type = 'table'");
  const triggers = tables.flatMap(({ name }) =>
    ROW_EVENTS.map((event) => ({ id: `pad_${event}_${name}`, event, table: name })),
  );
  const createTriggers = triggers.map(
    ({ id, event, table }) =>
      `create temp trigger ${id} after ${event} on ${table}
       begin insert into padding values (zeroblob(4000)); end;`,
  );
  // The first row fills the table's root page, and the vacuum leaves no free page.
  sqliteClient.execSync(`
    create table padding (bytes); insert into padding values (zeroblob(4000)), (zeroblob(4000));
    vacuum; ${createTriggers.join('')}`);
  const pageCount = Number(sqliteClient.getFirstSync('pragma page_count')?.page_count);
  sqliteClient.execSync(`pragma max_page_count = ${pageCount + position - 1}`);

  return () => {
    const dropTriggers = triggers.map(({ id }) => `drop trigger ${id};`);
    sqliteClient.execSync(
      `pragma max_page_count = 1000000; ${dropTriggers.join('')} drop table padding;`,
    );
  };
};

function replaceRender(renderPdf: Installation['services']['renderPdf']): InjectFault {
  return ({ services }, position) => {
    const originalRenderPdf = services.renderPdf;
    let renderCount = 0;
    services.renderPdf = (document) => {
      renderCount += 1;
      return (renderCount === position ? renderPdf : originalRenderPdf)(document);
    };
    return () => {
      services.renderPdf = originalRenderPdf;
    };
  };
}

export const failRender = replaceRender(() => Promise.reject(new Error('Render failed')));

export const suspendRender = replaceRender(() => new Promise(() => undefined));
