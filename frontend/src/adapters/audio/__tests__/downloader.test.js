import { DownloadTask, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { downloader } from "../downloader";

jest.mock("expo-file-system", () => ({ DownloadTask: jest.fn(), File: jest.fn(), Paths: {} }));

const REQUEST = { url: "https://media.example/1.mp3", headers: { "User-Agent": "Dogear" }, uri: "file:///1.mp3" };

let task;
let file;
let controller;
let onProgress;

/** A task with the states and results that expo-file-system documents: null for a pause, a rejection for a failure. */
const createTask = (options, savedState) => {
    const start = () =>
        new Promise((resolve, reject) => Object.assign(task, { state: "active", finish: resolve, fail: reject }));
    task = {
        options,
        savedState,
        downloadAsync: start,
        resumeAsync: start,
        pause: () => {
            task.state = "paused";
            task.finish(null);
        },
        savable: () => ({ resumeData: "paused-data" }),
        release: jest.fn(),
    };
    return task;
};

const downloadFile = (options) =>
    downloader.downloadFile({ ...REQUEST, signal: controller.signal, onProgress, ...options });

beforeEach(() => {
    task = null;
    file = { exists: true, size: 300, parentDirectory: { create: () => {} } };
    controller = new AbortController();
    onProgress = jest.fn();
    Paths.availableDiskSpace = 10 ** 10;
    File.mockImplementation(() => file);
    DownloadTask.mockImplementation((_url, _file, options) => createTask(options));
    DownloadTask.fromSavable = (savedState, options) => createTask(options, savedState);
});

test("a download sends the headers, reports progress and releases its task", async () => {
    const promise = downloadFile();
    task.options.onProgress({ bytesWritten: 5, totalBytes: -1 });
    task.finish(file);
    await promise;
    expect(task.options.headers).toEqual(REQUEST.headers);
    expect(onProgress).toHaveBeenCalledWith({ byteCount: 5, totalBytes: null });
    expect(task.release).toHaveBeenCalled();
});

test.each([
    ["https://media.example/a|b[1].mp3?q={x}^100%#t=1", "https://media.example/a%7Cb%5B1%5D.mp3?q=%7Bx%7D%5E100%25"],
    ["http://[2001:db8::1]:8080/a%20b.mp3?s=a%2Fb&c=d", "http://[2001:db8::1]:8080/a%20b.mp3?s=a%2Fb&c=d"],
])("%s is requested as %s, which java.net.URI accepts", (url, expectedUrl) => {
    downloadFile({ url });
    expect(DownloadTask.mock.lastCall[0]).toBe(expectedUrl);
});

test("an abort gives resume data, which a later call continues from", async () => {
    const promise = downloadFile();
    controller.abort();
    await expect(promise).rejects.toMatchObject({ code: "cancelled", resumeData: "paused-data" });
    downloadFile({ resumeData: "paused-data", signal: new AbortController().signal });
    expect(task.savedState).toMatchObject({ url: REQUEST.url, fileUri: REQUEST.uri, resumeData: "paused-data" });
});

test("a failure can be resumed on Android only", async () => {
    const promise = downloadFile();
    task.fail(new Error("Connection reset"));
    const resumeData = Platform.OS === "android" ? "300" : null;
    await expect(promise).rejects.toMatchObject({ code: "download-interrupted", resumeData });
});

test("a resumed download that fails without new bytes is not resumed again", async () => {
    const promise = downloadFile({ resumeData: "300" });
    task.fail(new Error("HTTP 416"));
    await expect(promise).rejects.toMatchObject({ resumeData: null });
});

test("the file of an ended process can be resumed on Android only", async () => {
    expect(await downloader.findResumeData(REQUEST.uri)).toBe(Platform.OS === "android" ? "300" : null);
});

test("a login is a header on Android and part of the URL on iOS", () => {
    const headers = { ...REQUEST.headers, Authorization: `Basic ${btoa("member:secret")}` };
    downloadFile({ headers });
    expect([DownloadTask.mock.lastCall[0], task.options.headers]).toEqual(
        Platform.OS === "android"
            ? [REQUEST.url, headers]
            : ["https://member:secret@media.example/1.mp3", REQUEST.headers],
    );
});

test("a nearly full disk refuses a download", async () => {
    Paths.availableDiskSpace = 1000;
    await expect(downloadFile()).rejects.toMatchObject({ code: "disk-full" });
    expect(task).toBeNull();
});

test("a disk that fills up pauses the download", async () => {
    const promise = downloadFile();
    Paths.availableDiskSpace = 1000;
    task.options.onProgress({ bytesWritten: 5, totalBytes: 10 });
    await expect(promise).rejects.toMatchObject({ code: "disk-full", resumeData: "paused-data" });
});
