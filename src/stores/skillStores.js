export function createSkillStores() {
  return {};
}
