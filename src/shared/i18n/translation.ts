/** The Korean counterpart of an English namespace. Korean has no singular, so `_one` keys are optional. */
export type Translation<Source> = {
  [
    Key in keyof Source as Key extends `${string}_one` ? never : Key
  ]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & {
  [Key in keyof Source as Key extends `${string}_one` ? Key : never]?: string;
};
