export function useProductLookupSync(): void {}
