/** Reads a passage, then gives this many right answers and wrong ones after them. */
export async function readAndAnswer(page, phone, rightAnswers) {
  const [reply] = await Promise.all([
    page.waitForResponse('**/quiz', { timeout: 60_000 }),
    phone.read(),
  ]);
  for (const [index, { correctIndex }] of (await reply.json()).entries()) {
    await phone.sees(`Question ${index + 1} of 3`);
    const pick = index < rightAnswers ? correctIndex : (correctIndex + 1) % 4;
    await phone.app.getByRole('radio').nth(pick).click();
    await phone.tap(/^(Next|Done)$/);
  }
}

export const WITH_QUIZ = { profile: { difficulty: 1 }, settings: { quizEnabled: true } };
