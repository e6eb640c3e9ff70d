export default { ios: { excludeFromBackupKey: jest.fn(async () => undefined) } };
