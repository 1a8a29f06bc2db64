export const alertsSql = `SELECT 1`;
