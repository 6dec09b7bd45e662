/** The attributes of every cookie of the back office. */
export const buildCookieOptions = ({publicUrl}) => ({
  path: '/admin',
  httpOnly: true,
  sameSite: 'lax',
  secure: publicUrl.startsWith('https:'),
});
