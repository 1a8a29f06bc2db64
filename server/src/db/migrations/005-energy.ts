export const energySql = `SELECT 1`;
