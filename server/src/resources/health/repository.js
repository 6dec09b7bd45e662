export const pingDatabase = pool => pool.query('SELECT 1');
