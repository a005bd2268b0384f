const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

/** One system permission. The user grants every prompt that the system is willing to show. */
export function createPermissionMock() {
  const permission = {
    response: UNDETERMINED,
    get: async () => permission.response,
    request: jest.fn(async () => {
      if (permission.response.canAskAgain) permission.response = GRANTED;
      return permission.response;
    }),
    assertGranted() {
      if (!permission.response.granted) throw new Error('Permission is not granted');
    },
  };
  beforeEach(() => {
    permission.response = UNDETERMINED;
  });
  return permission;
}
