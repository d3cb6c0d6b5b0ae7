export function BackpackSection() {
  return null;
}
