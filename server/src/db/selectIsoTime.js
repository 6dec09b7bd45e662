/** Formats `column` in SQL, which spares Node parsing and serializing a Date per row. */
export const selectIsoTime = column =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
