/** The keys of `English`, less the singular forms that Japanese does not have. */
type JapaneseMessages<English> = {
  [
    Key in keyof English as Exclude<Key, `${string}_one`>
  ]: English[Key] extends string ? string : JapaneseMessages<English[Key]>;
};

/** Pairs one namespace's messages, so that a missing translation fails the type check. */
export function defineMessages<const English>(messages: {
  en: English;
  ja: JapaneseMessages<NoInfer<English>>;
}) {
  return messages;
}
