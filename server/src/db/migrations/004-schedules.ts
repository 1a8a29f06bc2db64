export const schedulesSql = `SELECT 1`;
