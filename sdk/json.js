/** The value of some JSON, or undefined if it is missing, cannot be read or does not pass `isValid`. */
export const parseJson = (json, isValid = () => true) => {
  try {
    const value = JSON.parse(json);
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
};
