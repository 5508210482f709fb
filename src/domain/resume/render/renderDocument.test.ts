import { buildContact, buildResume } from '../../../../test/resumeFactories';
import { TEMPLATES } from '../templates';
import { renderDocument } from './renderDocument';

const renderLink = url =>
  renderDocument(buildResume({ contact: buildContact({ links: [{ id: 'a', label: '', url }] }) }))
    .html;

it('has 3 basic and 6 advanced templates', () => {
  const templates = Object.values(TEMPLATES);
  expect([templates.length, templates.filter(template => template.isAdvanced).length]).toEqual([
    9, 6,
  ]);
});

it('links a web address that has no scheme', () => {
  expect(renderLink('example.com/me')).toContain('<a href="https://example.com/me">');
});

it('prints an address with another scheme as text', () => {
  expect(renderLink('javascript:alert(1)')).not.toContain('<a ');
});

it('leaves out an empty section', () => {
  expect(renderDocument(buildResume({ education: [] })).html).not.toContain('Education');
});
