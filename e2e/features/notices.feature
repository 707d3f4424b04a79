Feature: Notices

  Scenario: Empty app
    Given a new building with a manager and a tenant
    When both open Notices
    Then both see the empty state
    And "New notice" is visible only to the manager

  Scenario: Pinned notices
    Given 3 pinned notices and an unpinned one exist
    When the manager pins the fourth
    Then the pin is refused with a message
    And the list order is unchanged

  Scenario: Live notice
    Given a new building with a manager and a tenant
    When both open Notices
    And the manager publishes a notice
    Then it appears on the tenant's open screen

  Scenario: Notice with a photo
    Given a new building with a manager and a tenant
    When both open Notices
    And the manager publishes a notice with a photo through the form
    Then the tenant opens the notice and its photo in full size
    And the manager sees that the tenant has read it
