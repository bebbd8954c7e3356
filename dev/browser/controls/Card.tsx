import type { ReactNode } from 'react';

interface CardProps {
  readonly title: string;
  readonly error?: Error | null;
  readonly children: ReactNode;
}

export function Card({ title, error, children }: CardProps) {
  return (
    <section className="card" aria-label={title}>
      <h2>{title}</h2>
      {error && (
        <p role="alert">
          Check that npm run dev is still running: {error.message}
        </p>
      )}
      {children}
    </section>
  );
}
