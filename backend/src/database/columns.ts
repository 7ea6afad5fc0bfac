import { customType } from 'drizzle-orm/pg-core';

/** A moment, as the ISO text that the contract uses. Connections run in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
