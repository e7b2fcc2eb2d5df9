import { backupExclusionModule } from "../../modules/backup-exclusion";

/**
 * Creates the directory at `directoryUri` and excludes its contents from the iOS backup.
 * Does nothing on Android, where plugins/withBackupRules.js lists what the backup includes.
 */
export const excludeFromBackup = async (directoryUri) => {
    await backupExclusionModule?.excludeDirectory(directoryUri);
};
