export const TEST_LOGIN = { email: 'parent@example.com', password: 'light-the-lamp' };
