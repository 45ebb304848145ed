export const hasOutgrownAndroidBackup = async (): Promise<boolean> => false;
