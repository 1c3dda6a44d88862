import { useCallback, useEffect, useRef, useState } from 'react';
import { ApiError } from '@/api/api-error';
import { useRequest } from '@/components/account/use-request';
import { capturePhoto } from '@/components/media/capture-photo';
import { useUserSession } from '@/data/hooks/use-session';
import { uploadTemporaryFile } from '@/data/media/upload-file';
import type { UserSession } from '@/data/session/user-session';
import type { TemporaryFile } from '@/services/file-storage';
import type { LicenceFields } from './driver-values';

interface LicenceScan {
  isReading: boolean;
  error: Error | null;
  /** The last photo's fields; null before and during a reading. */
  fields: LicenceFields | null;
  scanLicence(): Promise<void>;
  /** Reads the same photo again. */
  retryReading(): void;
}

async function readLicence(session: UserSession, photo: TemporaryFile): Promise<LicenceFields> {
  const mediaKey = await uploadTemporaryFile(session, photo);
  const fields = await session.api.readLicence({ mediaKey }).catch((error: unknown) => {
    // A retry uploads again. If this call fails too, the server expires the file.
    session.api.deleteMedia(mediaKey).catch(() => {});
    throw error;
  });
  if (Object.values(fields).every((value) => value === null)) {
    throw new ApiError('no_text_found', 'every field of the licence is null');
  }
  return fields;
}

/** The photo stays in its temporary location only until it is read or replaced, or the form closes. */
export function useLicenceScan(onRead: (fields: LicenceFields) => void): LicenceScan {
  const session = useUserSession();
  const photoRef = useRef<TemporaryFile | null>(null);
  const [fields, setFields] = useState<LicenceFields | null>(null);
  const discardPhoto = useCallback(() => {
    if (photoRef.current) void session.fileStorage.deleteTemporaryFile(photoRef.current);
    photoRef.current = null;
  }, [session]);
  const { sendRequest, isPending, error } = useRequest(
    (file: TemporaryFile) => readLicence(session, file),
    (readFields) => {
      discardPhoto();
      setFields(readFields);
      onRead(readFields);
    },
  );

  useEffect(() => discardPhoto, [discardPhoto]);

  async function scanLicence(): Promise<void> {
    const capturedPhoto = await capturePhoto('licence');
    if (!capturedPhoto) return;
    discardPhoto();
    photoRef.current = capturedPhoto;
    setFields(null);
    sendRequest(capturedPhoto);
  }

  function retryReading(): void {
    if (photoRef.current) sendRequest(photoRef.current);
  }

  return { isReading: isPending, error, fields, scanLicence, retryReading };
}
