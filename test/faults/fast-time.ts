/** The rules' clock runs this much faster than real time, so a deadline takes six seconds. */
const SPEED = 30;

export const DEADLINE_MS = 180_000 / SPEED;
export const fastTime = (epoch, realTime) => epoch + (realTime - epoch) * SPEED;
