/** The brand's arch: a box whose top is a half circle. */
export const buildArchStyle = (width, height, bottomRadius) => ({
  width,
  height,
  borderTopLeftRadius: width / 2,
  borderTopRightRadius: width / 2,
  borderBottomLeftRadius: bottomRadius,
  borderBottomRightRadius: bottomRadius,
});
