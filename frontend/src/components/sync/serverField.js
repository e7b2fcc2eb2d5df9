export const SERVER_FIELD_PROPS = {
    label: "Server address",
    placeholder: "https://sync.example.org",
    inputMode: "url",
    autoCapitalize: "none",
    autoComplete: "off",
    autoCorrect: false,
    rules: { required: "Enter the address of your sync server." },
};

export const formatServerUrl = (serverUrl) => serverUrl.replace(/^https:\/\//, "");
