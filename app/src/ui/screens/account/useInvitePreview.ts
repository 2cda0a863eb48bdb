import type { InvitePreview } from '@yawstring/contract';
import { INVITE_CODE_LENGTH } from '@yawstring/contract/terms';
import { useEffect, useState } from 'react';
import { Declined } from '../../../application/backend.ts';
import { useApp } from '../../state/app.ts';

interface PreviewResult {
  preview?: InvitePreview;
  /** Why the server refused the code. A network failure sets nothing: joining reports its own. */
  error?: string;
}

/** Requests the invite's preview as soon as `input` holds a complete code. */
export function useInvitePreview(input: string): PreviewResult & { isLoading: boolean } {
  const { account } = useApp();
  const [result, setResult] = useState<PreviewResult & { code?: string }>({});
  const code = input.replace(/[\s-]/g, '');
  const isComplete = code.length === INVITE_CODE_LENGTH;

  useEffect(() => {
    if (!isComplete) return;
    let isCancelled = false;
    const storeResult = (received: PreviewResult) => {
      if (!isCancelled) setResult({ ...received, code });
    };
    account.previewInvite(code).then(
      (preview) => storeResult({ preview }),
      (error: unknown) => storeResult(error instanceof Declined ? { error: error.message } : {}),
    );
    return () => {
      isCancelled = true;
    };
  }, [account, code, isComplete]);

  return result.code === code ? { ...result, isLoading: false } : { isLoading: isComplete };
}
