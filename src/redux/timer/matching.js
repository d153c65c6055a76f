export const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

export const succeeds = work =>
  work.then(
    () => true,
    () => false,
  );
