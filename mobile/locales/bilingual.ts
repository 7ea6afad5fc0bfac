/** One topic's words in both languages. A key that either lacks fails the type check. */
export function bilingual<Words>(en: Words, nl: NoInfer<Words>): { en: Words; nl: Words } {
  return { en, nl };
}
