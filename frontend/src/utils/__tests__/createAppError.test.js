import { createAppError } from "../createAppError";

test("an app error carries its code and details", () => {
    expect(createAppError("too-large", "Too large", { maxBytes: 5 })).toMatchObject({
        code: "too-large",
        maxBytes: 5,
    });
});
