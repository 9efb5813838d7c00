import { PASSCODE } from './phone';

export const NICKNAME = 'Firefly';

export const setup = {
  async account(phone) {
    await phone.tap('Create account');
    await phone.signIn(phone.login, 'Create account');
  },
  async intake(phone, age = '7–9') {
    await phone.field('First name or nickname').fill(NICKNAME);
    await phone.tap('Continue');
    for (const answer of [age, 'Christian', 'English']) {
      await phone.radio(answer).click();
      await phone.tap('Continue');
    }
  },
  subscription: (phone) => phone.tap('Start free trial'),
  async passcode(phone, digits = PASSCODE) {
    await phone.field('Passcode again').fill(digits);
    await phone.field('Passcode').fill(digits);
    await phone.tap('Save');
  },
  async permission(phone) {
    await phone.tap('Ask for permission');
    await phone.tap('Continue');
  },
  async apps(phone) {
    await phone.pickApps(/Choose apps to lock/, 'Games');
    await phone.tap('Continue');
  },
  async schedule(phone) {
    await phone.sees('When should they lock?');
    await phone.tap('Continue');
  },
  async settings(phone) {
    await phone.sees('Sample passage');
    await phone.tap('Continue');
  },
  async giving(phone) {
    await phone.tap('Save');
    await phone.tap('Continue');
  },
  async trial(phone) {
    await phone.readAloud();
    await phone.tap('Turn the lock on');
    await phone.sees('Ready to read?');
  },
};

/** Runs setup on its defaults, up to and including the named step. */
export async function setUpThrough(phone, last) {
  for (const [name, step] of Object.entries(setup)) {
    await step(phone);
    if (name === last) return;
  }
}
