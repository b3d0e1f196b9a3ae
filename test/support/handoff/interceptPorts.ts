function interceptMethods(port, interceptCall) {
  const members = Object.entries(port).map(([name, member]) => [
    name,
    typeof member === 'function'
      ? (...args) => interceptCall(name, () => member(...args))
      : member,
  ]);
  return Object.fromEntries(members);
}

/** Routes every file and SQL call through `interceptCall(name, runCall)`. A statement's name is its SQL. */
export function interceptPorts(ports, interceptCall) {
  const filePorts = ['archive', 'files', 'geotags', 'images', 'sharing']
    .filter(name => name in ports)
    .map(name => [name, interceptMethods(ports[name], interceptCall)]);
  const sql = {
    async openConnection() {
      const connection = await ports.sql.openConnection();
      return {
        ...connection,
        executeStatement: (statement, parameters) =>
          interceptCall(statement.trim(), () =>
            connection.executeStatement(statement, parameters),
          ),
      };
    },
  };
  return {...ports, ...Object.fromEntries(filePorts), sql};
}
