import { type ComponentType, type Ref } from 'react';
import { type View } from 'react-native';

import { type Address } from './model/address';
import { type Login } from './model/player';
import { type PickedFile, type Size } from './model/upload';
import { type PlayerClient } from './player/player-client';
import { type Database } from './storage/database';

export type Secrets = {
  get(key: string): string | null;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

export type Permission = {
  isGranted(): Promise<boolean>;
  /** Shows the system's prompt, if the system still allows one. */
  request(): Promise<boolean>;
};

export type Shutter = { takePhoto(): Promise<string> };

export type ViewfinderProps = {
  ref: Ref<Shutter>;
  facing: 'back' | 'front';
  flash: 'off' | 'auto' | 'on';
  onReady(): void;
  onFailure(): void;
};

export type Camera = { permission: Permission; Viewfinder: ComponentType<ViewfinderProps> };

export type Gallery = {
  permission: Permission;
  /** Empty when the user cancels. */
  pick(limit: number): Promise<PickedFile[]>;
};

export type Pictures = {
  /** Writes a JPEG of the fitted size, with the rotation applied and no tags. */
  toUprightJpeg(uri: string): Promise<Size & { uri: string }>;
  compress(uri: string, size: Size, quality: number): Promise<string>;
  /** Draws a view that is laid out at `size` pixels into a picture file. */
  capture(view: View, size: Size): Promise<string>;
  clearCache(): Promise<void>;
};

/** Files on the phone. Their bytes never pass through JavaScript. */
export type Files = {
  /** Null when the file is gone or cannot be read. */
  sizeOf(uri: string): number | null;
  freeBytes(): number;
  /** Removes a file that the camera, the picker or `Pictures` wrote. Never the user's original. */
  removeTemporary(uri: string): void;
  /** Copies a file into the job's own folder, which the system does not clear. */
  copyForJob(jobId: string, uri: string, fileName: string): Promise<string>;
  /** Renames the job's copy and answers its URI, or null when the copy is gone. */
  nameJobCopy(jobId: string, fileName: string): string | null;
  removeJobCopy(jobId: string): void;
  /** Removes what a killed app left behind, but for the copies of these jobs. */
  removeLeftovers(jobIds: string[]): void;
};

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
};

export type Dialogs = { confirm(question: Question): Promise<boolean> };

export type Network = {
  /** Null when the phone is not on Wi-Fi. */
  wifiAddress(): Promise<string | null>;
  /** In the order to try them. Empty when the phone is not on Wi-Fi. */
  addressesToSearch(): Promise<Address[]>;
};

export type Device = {
  newId(): string;
  hapticTick(): void;
  setKeepAwake(isAwake: boolean): void;
  openSettings(): void;
};

/** Everything that an entry hands in. The app cannot tell which entry it was. */
export type Services = {
  createClient(login: Login): PlayerClient;
  looksLikePlayer(address: Address): Promise<boolean>;
  openDatabase(): Database;
  secrets: Secrets;
  camera: Camera;
  gallery: Gallery;
  pictures: Pictures;
  files: Files;
  dialogs: Dialogs;
  network: Network;
  device: Device;
};
