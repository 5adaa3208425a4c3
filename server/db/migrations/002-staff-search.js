// Lets staff find buyers and orders without reading every one.

export async function up({ schema }) {
  await schema
    .alterTable('users')
    .addColumn('revision', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  const index = (table, ...columns) =>
    schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);
  const steps = [
    schema.dropIndex('orders_serial_number_businessName_invoiceNo_paymentReference'),
    schema.dropIndex('orders_userId_serial'),
    schema.dropIndex('payments_userId_reference'),
    index('payments', 'reference', 'userId'),
    index('users', 'revision', 'id'),
    index('orders', 'serial'),
    index('orders', 'userId', 'serial', 'businessName'),
    index('orders', 'invoiceNo').where('invoiceNo', 'is not', null),
    index('orders', 'awaitingCheck', 'paymentReference', 'serial').where(
      'paymentReference',
      'is not',
      null,
    ),
  ];
  for (const step of steps) await step.execute();
}
