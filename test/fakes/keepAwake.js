export function createFakeKeepAwake() {
  return {
    isActive: false,
    activate() {
      this.isActive = true;
    },
    deactivate() {
      this.isActive = false;
    },
  };
}
