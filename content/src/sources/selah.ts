/** Drops the psalms' musical directions. The town of Selah has no stop before it, and stays. */
export const withoutSelah = (verse: string): string =>
  verse.replace(/(?<=\p{P}) (?:Higgaion\. )?Selah[.:]/gu, '');
