import { resolveSystemLink } from "../src/utils/resolveSystemLink";

export const redirectSystemPath = ({ path }) => resolveSystemLink(path);
