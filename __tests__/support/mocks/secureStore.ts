export function createSecureStoreMock() {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => {
      values.set(key, value);
    },
    deleteItemAsync: async (key: string) => {
      values.delete(key);
    },
  };
}

export const { getItemAsync, setItemAsync, deleteItemAsync } =
  createSecureStoreMock();
