export function UseFirstScreen() {
  return null;
}
