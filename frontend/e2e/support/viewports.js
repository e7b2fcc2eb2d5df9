export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const SCREENSHOT_VIEWPORTS = {
    phone: PHONE_VIEWPORT,
    small: { width: 320, height: 568 },
    tablet: { width: 820, height: 1180 },
};
