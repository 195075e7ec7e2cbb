import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useRef,
} from 'react';

interface WebcamVideoProps {
  style: CSSProperties;
  onReady: (video: HTMLVideoElement) => void;
  onError: (error: unknown) => void;
}

export function WebcamVideo({
  style,
  onReady,
  onError,
}: WebcamVideoProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    let stream: MediaStream | undefined;

    function stopStream(): void {
      stream?.getTracks().forEach(track => track.stop());
    }

    async function startStream(): Promise<void> {
      stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment' },
      });
      if (videoRef.current) {
        videoRef.current.srcObject = stream;
      } else {
        stopStream();
      }
    }

    startStream().catch(onError);
    return stopStream;
  }, [onError]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={style}
      onPlaying={event => onReady(event.currentTarget)}
    />
  );
}
