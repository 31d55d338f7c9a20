import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';

import { useExecuteCommand } from '../hooks/useCommand';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import type { CachedRead } from '../services/reads/ReadCache';
import { WHITE } from '../theme/brandColors';
import { BrandMark } from './BrandMark';

/** The link expires, but the image cache is keyed by `logoPath`, so an old link works offline. */
function useLogoUrl(logoPath: string): string | null {
  const { readCache } = useServices();
  const getLogoLink = useExecuteCommand('getLogoLink');
  const isOnline = useIsOnline();
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    const cacheKey = `logoUrl.${logoPath}`;
    const showCachedUrl = (cachedRead: CachedRead | null): void =>
      setUrl((currentUrl) => currentUrl ?? (cachedRead?.data as string | undefined) ?? null);
    void readCache.get(cacheKey).then(showCachedUrl);
    if (!isOnline) return;
    void getLogoLink({}).then((outcome) => {
      if (!outcome.isOk || !outcome.result) return;
      setUrl(outcome.result.url);
      void readCache.set(cacheKey, { data: outcome.result.url, cachedAt: Date.now() });
    });
  }, [logoPath, isOnline, getLogoLink, readCache]);
  return url;
}

function LogoImage({ logoPath, size }: { logoPath: string; size: number }): ReactElement {
  const url = useLogoUrl(logoPath);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (url === null || url === failedUrl) return <BrandMark size={size} />;
  return (
    <Image
      source={{ uri: url, cacheKey: logoPath }}
      cachePolicy="memory-disk"
      contentFit="contain"
      accessibilityLabel="Institution logo"
      onError={() => setFailedUrl(url)}
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor: WHITE }}
    />
  );
}

/** The active institution's logo, or Sopan's mark while it has none. */
export function InstitutionLogo({ size = 40 }: { size?: number }): ReactElement {
  const { logoPath } = useSession().institution;
  if (logoPath === null) return <BrandMark size={size} />;
  return <LogoImage key={logoPath} logoPath={logoPath} size={size} />;
}
