import axios from 'axios';
import { useEffect, useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { BEHAVIOR_OPTIONS, type StandInName } from '../behaviors';
import type { InboxMessage } from '../devServerClient';
import { TEST_LOGINS } from '../testLogins';
import { getBrowserBehavior, setBrowserBehavior } from './browserBehaviors';

const INBOX_POLL_INTERVAL_MS = 1000;
const AI_BEHAVIORS = ['succeed', 'hang', 'fail', 'invent'];

function Inbox(): ReactNode {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      void axios.get<InboxMessage[]>('/api/dev/inbox').then(response => setMessages(response.data));
    }, INBOX_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <section>
      <h2>Inbox, newest first</h2>
      {messages.length === 0 && <p>Sign-in codes appear here.</p>}
      {messages.map(({ to, code }) => (
        <p key={`${to} ${code}`}>
          {to} <code>{code}</code>
        </p>
      ))}
    </section>
  );
}

/** The AI stand-in runs in the dev server, which holds its setting. */
function AiControl(): ReactNode {
  const [behavior, setBehavior] = useState('succeed');
  useEffect(() => {
    void axios
      .get<{ behavior: string }>('/api/dev/ai')
      .then(({ data }) => setBehavior(data.behavior));
  }, []);
  function changeBehavior(newBehavior: string): void {
    void axios.put('/api/dev/ai', { behavior: newBehavior }).then(() => setBehavior(newBehavior));
  }
  return (
    <label>
      ai
      <select value={behavior} onChange={event => changeBehavior(event.target.value)}>
        {AI_BEHAVIORS.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function ControlPanel(): ReactNode {
  return (
    <>
      <section>
        <h2>Test logins</h2>
        {Object.entries(TEST_LOGINS).map(([name, email]) => (
          <p key={name}>
            {name} <code>{email}</code>
          </p>
        ))}
      </section>
      <Inbox />
      <section>
        <h2>Stand-ins</h2>
        {(Object.keys(BEHAVIOR_OPTIONS) as StandInName[]).map(name => (
          <label key={name}>
            {name}
            <select
              defaultValue={getBrowserBehavior(name)}
              onChange={event => setBrowserBehavior(name, event.target.value)}
            >
              {BEHAVIOR_OPTIONS[name].map(behavior => (
                <option key={behavior}>{behavior}</option>
              ))}
            </select>
          </label>
        ))}
        <AiControl />
      </section>
    </>
  );
}

const rootElement = document.getElementById('controls');
if (rootElement) createRoot(rootElement).render(<ControlPanel />);
