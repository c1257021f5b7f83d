/** Returns "Sofia" for "Sofia Marino", but keeps "Dr. Walsh" whole. */
export const getShortName = (name: string): string => {
  const [firstWord = name] = name.split(" ");
  return /^\p{L}{3,}$/u.test(firstWord) ? firstWord : name;
};
