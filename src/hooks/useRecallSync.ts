export function useRecallSync(): void {}
