/** Assign `type` (`null` for none enrolled) and `isAccepted` to decide the next prompts. */
export function createFakeBiometrics() {
  const biometrics = {
    type: 'faceId',
    isAccepted: true,
    promptCount: 0,
    getType: async () => biometrics.type,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.type !== null && biometrics.isAccepted;
    },
  };
  return biometrics;
}
